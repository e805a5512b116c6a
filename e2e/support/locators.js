export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name });
export const title = (page, name) => page.getByRole('heading', { name, level: 1 });

// A row's name goes on with its second line.
export const row = (page, name) => page.getByRole('button', { name });
