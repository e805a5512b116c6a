import { field } from './locators.js';

export const readInvitationCode = page => page.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();

// The birth date is that of the tests' usual child.
export async function answerForChild(page, name, dateOfBirth = '2020-04-05') {
  await field(page, "Child's first name").fill(name);
  await page.getByLabel("Child's date of birth").fill(dateOfBirth);
}

// Gives `printed()`: the text of each document that the page has sent to the printer.
export async function watchPrinting(page) {
  await page.evaluate(() => {
    window.printed = [];
    const { append } = document.body;
    document.body.append = function (element) {
      append.call(this, element);
      if (!element.contentWindow) return;
      element.contentWindow.print = () =>
        window.printed.push(element.contentDocument.body.textContent);
    };
  });
  return () => page.evaluate(() => window.printed);
}
