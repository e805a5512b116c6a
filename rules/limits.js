// Sizes and counts that both the app and the server hold input to.
export const MAX_NAME_LENGTH = 120;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const MAX_CHILDREN = 100;
export const MAX_MEDICINES = 30;
export const MAX_ALLERGIES = 50;
export const MAX_FILE_NAME_LENGTH = 120;
export const MAX_ATTACHMENTS = 6;
export const CARD_SIDES = 2;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_PAGE_SIZE = 200;
