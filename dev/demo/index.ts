export { generateShop, LARGE_SHOP, SMALL_SHOP, type ShopSize } from './generateShop';
export { pushDemoRecords } from './pushDemoRecords';
export { SeededRandom } from './SeededRandom';
