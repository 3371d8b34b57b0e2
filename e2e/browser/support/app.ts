import { expect } from '@playwright/test';

/** The app in one browser page, as a user handles it. */
export function appIn(page, server) {
  const exactly = (name) => ({ name, exact: true });
  const app = {
    page,
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    field: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last(),
    button: (name) => page.getByRole('button', exactly(name)).last(),
    tab: (name) => page.getByRole('tab', exactly(name)),
    goTo: (path) => page.goto(`${server.url}/app/${path}`),

    /** Taps the control with this label or text. Of several it takes the one in front. */
    async tap(...names) {
      for (const name of names) {
        const controls = ['button', 'tab', 'radio', 'checkbox', 'switch'].flatMap((role) => [
          page.getByRole(role, exactly(name)),
          page.getByRole(role).filter({ has: page.getByText(name, { exact: true }) }),
        ]);
        const control = controls.reduce((all, each) => all.or(each)).last();
        const sheetTitle = await control.evaluate(
          (element) => element.closest('[aria-modal]')?.querySelector('[role=heading]').textContent,
        );
        const closesSheet = sheetTitle && (await control.getAttribute('role')) === 'button';
        const tapped = await control.elementHandle();
        await control.click();
        if (closesSheet) await tapped.waitForElementState('hidden');
      }
    },

    async fill(fields) {
      for (const [label, text] of Object.entries(fields)) await app.field(label).fill(text);
    },

    async signIn(email) {
      await app.goTo('');
      await app.tap('English');
      await app.fill({ Email: email });
      await app.tap('Send code');
      await app.field('6-digit code').waitFor();
      await app.fill({ '6-digit code': server.mailer.codeFor(email) });
      await app.tap('Sign in');
      await app.tab('More').waitFor();
    },

    /** Types at the counter on a real keyboard. `>` is Enter, and spaces are for reading. */
    async keys(pressed) {
      await expect(app.field(/^(Code|कोड)$/)).toBeFocused();
      await page.keyboard.type(pressed.replaceAll(' ', '').replaceAll('>', '\n'));
    },

    async pickFile(button, file) {
      const chooser = page.waitForEvent('filechooser');
      await app.tap(button);
      await (await chooser).setFiles(file);
    },
  };
  return app;
}
