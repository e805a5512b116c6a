// The same user with a new role counts as another identity: roles see and store different data.
export const identityOf = user => (user ? `${user.id}:${user.role}` : 'nobody');
