export { addMember } from './api/addMember';
export { fetchDevices } from './api/fetchDevices';
export { findMember } from './api/findMember';
export { removeMember } from './api/removeMember';
export { revokeDevice } from './api/revokeDevice';
export { getMemberName } from './model/getMemberName';
