export { PHOTO_BODY_LIMIT, preparePhoto } from "./prepare";
export { discardPhoto, photoPath, storePhoto } from "./storage";
