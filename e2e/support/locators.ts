// Screens that are covered by another stay mounted but hidden, so text is filtered by visibility.
export const getText = (page, text) => page.getByText(text).filter({visible: true});

export const getButton = (page, name) =>
  page.getByRole('button', {name, exact: typeof name === 'string'});

export const getTab = (page, name) => page.getByRole('tab', {name});

export const getInput = (page, name) => page.getByRole('textbox', {name, exact: true});
