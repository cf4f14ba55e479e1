export const VERSION_2_STOPS = `
  ALTER TABLE stops ADD COLUMN busHeadingDeg INTEGER;
`;
