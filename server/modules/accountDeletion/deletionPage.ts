import {ACCOUNT_DELETION_NOTICE, type DeletionForm} from '../../../domain/api/accountDeletion';
import {emailSignInRequestSchema} from '../../../domain/api/accounts';
import type {AppContext} from '../../context';
import {parseInput} from '../../http/validation';
import {markup} from '../../templates/markup';
import {renderMessagePage, renderPage} from '../../templates/page';
import {requestEmailSignIn, verifyEmailSignIn, type CodeEmail} from '../accounts/emailSignIn';
import {deleteAccount} from './service';

const PAGE_TITLE = 'Delete your account';

function buildDeletionEmail(code: string): CodeEmail {
  return {
    subject: `${code} is your code to delete your Turnout account`,
    heading: PAGE_TITLE,
    blocks: [
      {
        type: 'paragraph',
        text: 'Type this code on the page where you asked to delete your account. Don’t share it with anyone.',
      },
      {type: 'code', code},
    ],
  };
}

/** Asks for the address, or for the code once `form` has that field. */
export function renderDeletionForm({email, code}: DeletionForm, errorMessage?: string): string {
  const fields =
    code === undefined
      ? markup`<label>Email<input name="email" type="email" autocomplete="email" value="${email}" required></label>
          <button class="button">Email me a code</button>`
      : markup`<p>To confirm that it’s you, type the code we sent to <strong>${email}</strong>.</p>
          <input name="email" type="hidden" value="${email}">
          <label>Code<input name="code" inputmode="numeric" autocomplete="one-time-code" value="${code}" required></label>
          <button class="button danger">Delete my account</button>
          <a class="button secondary" href="">Start again</a>`;
  return renderPage({
    title: PAGE_TITLE,
    body: markup`<section>
      <h1>${PAGE_TITLE}</h1>
      <p>${ACCOUNT_DELETION_NOTICE}</p>
      ${errorMessage && markup`<p class="error" role="alert">${errorMessage}</p>`}
      <form method="post">${fields}</form>
    </section>`,
  });
}

/** Returns the next page. */
export async function submitDeletionForm(context: AppContext, form: DeletionForm): Promise<string> {
  const {email} = parseInput(emailSignInRequestSchema, form);
  if (form.code === undefined) {
    await requestEmailSignIn(context, email, buildDeletionEmail);
    return renderDeletionForm({email, code: ''});
  }
  await deleteAccount(context, (await verifyEmailSignIn(context, {email, code: form.code})).user);
  return renderMessagePage({title: 'Your account is deleted', message: 'You can close this page.'});
}
