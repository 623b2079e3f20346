export { updateShop } from './api/updateShop';
