// The authorisation code flow against the mock issuer, which approves without showing a page.

async function fetchJson(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} answered status ${response.status}`);
  return response.json();
}

export function createBrowserIdentityProvider() {
  return {
    async signIn({ issuer, clientId }) {
      const configuration = await fetchJson(`${issuer}/.well-known/openid-configuration`);
      const client = { client_id: clientId, redirect_uri: `${issuer}/callback` };
      const query = new URLSearchParams({
        ...client,
        response_type: 'code',
        scope: 'openid email',
      });
      const redirect = await fetch(`${configuration.authorization_endpoint}?${query}`);
      const code = new URL(redirect.url).searchParams.get('code');
      const tokens = await fetchJson(configuration.token_endpoint, {
        method: 'POST',
        body: new URLSearchParams({ ...client, grant_type: 'authorization_code', code }),
      });
      return { idToken: tokens.id_token };
    },
  };
}
