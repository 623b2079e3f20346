export { updateShop } from './api/updateShop';
export { LICENCE_FIELDS } from './model/licenceFields';
