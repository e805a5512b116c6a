// Only ever imported lazily. Metro gives no chunk to a module that screens import directly too.
export { formatPhone } from '../../../rules/phone.js';
