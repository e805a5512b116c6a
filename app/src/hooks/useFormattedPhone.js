export { formatPhone as useFormattedPhone } from '../../../rules/phone.js';
