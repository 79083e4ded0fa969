async function fetchIdToken({email, password}) {
  const response = await fetch(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=demo`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({email, password, returnSecureToken: true}),
    },
  );
  const {idToken} = await response.json();
  return idToken;
}

export async function createAuthorizationHeader(user) {
  return {Authorization: `Bearer ${await fetchIdToken(user)}`};
}

/** Requests an HTTP function of the emulator; `path` starts with the function's name. */
export function fetchFunction(path, options) {
  return fetch(`${process.env.PUBLIC_FUNCTIONS_URL}/${path}`, options);
}
