// OAuth2 sign-in to the mail server. Nodemailer keeps the token, and asks for another when it has
// run out or is refused.
const TOKEN_TIMEOUT_MS = 10_000;

// The grant with which Microsoft 365 lets a program send by itself (RFC 6749, section 4.4).
// Nodemailer has only the refresh token's grant built in.
async function fetchClientToken(settings) {
  const response = await fetch(settings.SMTP_OAUTH_TOKEN_URL, {
    method: 'POST',
    redirect: 'error',
    signal: AbortSignal.timeout(TOKEN_TIMEOUT_MS),
    body: new URLSearchParams({
      grant_type: 'client_credentials',
      client_id: settings.SMTP_OAUTH_CLIENT_ID,
      client_secret: settings.SMTP_OAUTH_CLIENT_SECRET,
      scope: settings.SMTP_OAUTH_SCOPE,
    }),
  });
  const reply = await response.json();
  if (!reply.access_token) throw new Error(reply.error_description ?? reply.error);
  return reply;
}

// Nodemailer's `auth` option.
export function oauthFor(user, settings) {
  if (settings.SMTP_OAUTH_REFRESH_TOKEN) {
    return {
      type: 'OAuth2',
      user,
      accessUrl: settings.SMTP_OAUTH_TOKEN_URL,
      clientId: settings.SMTP_OAUTH_CLIENT_ID,
      clientSecret: settings.SMTP_OAUTH_CLIENT_SECRET,
      refreshToken: settings.SMTP_OAUTH_REFRESH_TOKEN,
      requestTimeout: TOKEN_TIMEOUT_MS,
    };
  }
  const provisionCallback = (_user, _renew, done) =>
    fetchClientToken(settings).then(
      reply => done(null, reply.access_token, Date.now() + reply.expires_in * 1000),
      // Nodemailer writes to the error's fields, and those of a timeout are read-only.
      error => done(new Error(error.message)),
    );
  return { type: 'OAuth2', user, provisionCallback };
}
