import { deviceVoice } from './device-voice';
import { createSpeechQueue, type SpeechQueue } from './speech-queue';

/** Everything that the app says goes through this one queue. */
export const announcer: SpeechQueue = createSpeechQueue(deviceVoice);
