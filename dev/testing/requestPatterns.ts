export const EVENT_REQUEST = /^GET \/events\/[^/]+$/;
export const PHOTO_LIST_REQUEST = /^GET \/events\/.+\/photos$/;
export const UPLOAD_REQUEST = /^POST \/tasks\/.+\/photos$/;
