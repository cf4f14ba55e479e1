// Importing react-native-maps crashes a browser.
export { PlainPlot as TiledMap } from './PlainPlot';
