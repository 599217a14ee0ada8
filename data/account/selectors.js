export function selectAccountStatus(state) {
  return state.account.status;
}

export function selectIsSignedIn(state) {
  return state.account.status === 'signedIn';
}
