import { t } from '../utils/i18n';

export class ApiError extends Error {
  // `status` is undefined when no reply came, so the request may or may not have taken effect.
  constructor({ code, message, fields, status, ...details }) {
    super(message);
    Object.assign(this, { name: 'ApiError', code, fields, status, details });
  }
}

export const unreachable = () =>
  new ApiError({
    code: 'unreachable',
    message: t("Can't connect. Check your connection and try again."),
  });

export const offline = () =>
  new ApiError({ code: 'offline', message: t("You're offline. Connect and try again.") });

export const fileIsGone = () =>
  new ApiError({ code: 'not_found', message: t('This file is no longer available.'), status: 404 });
