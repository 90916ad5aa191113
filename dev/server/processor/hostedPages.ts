import {Router} from 'express';
import {colors} from '../../../domain/brand/colors';
import {formatMoney} from '../../../domain/money';
import {markup, type Markup} from '../../../server/templates/markup';
import {renderPage} from '../../../server/templates/page';
import {readPreviewSetting} from '../../shared/previewSettings';
import type {FakePayment, FakeProcessor} from './FakeProcessor';

function renderHostedPage(title: string, content: Markup): string {
  const head = markup`<style>
    body { padding: 0; background: ${colors.background}; } header { display: none; } main { box-shadow: none; }
    .pair { display: flex; gap: 12px; }</style>`;
  return renderPage({title, head, body: markup`<section><h1>${title}</h1>${content}</section>`});
}

/** The inputs have no `name`, so no card data is ever submitted. */
function renderCardForm({amount, currency, description, payment_link_config}: FakePayment): string {
  return renderHostedPage(
    payment_link_config.seller_name,
    markup`<p>${description}</p>
    <form method="post">
      <label>Card number<input value="4242 4242 4242 4242" inputmode="numeric" pattern="[0-9 ]{13,23}" required></label>
      <div class="pair">
        <label>Expiry<input value="12 / 34" required></label>
        <label>Security code<input value="123" inputmode="numeric" pattern="[0-9]{3,4}" required></label>
      </div>
      <button class="button">Pay ${formatMoney(amount, currency)}</button>
    </form>`,
  );
}

export function createHostedPageRouter(processor: FakeProcessor): Router {
  return Router()
    .get('/checkout/:paymentId', async (request, response) => {
      const payment = await processor.getPayment(request.params.paymentId);
      response.send(
        payment.status === 'requires_payment_method'
          ? renderCardForm(payment)
          : renderHostedPage('This payment is closed', markup`<p>Close this page to return to the app.</p>`),
      );
    })
    .post('/checkout/:paymentId', async ({params: {paymentId}, headers}, response) => {
      if ((await processor.getPayment(paymentId)).status === 'requires_payment_method') {
        await processor.applyOutcome(paymentId, readPreviewSetting(headers.cookie, 'payment'));
        await processor.sendCallbacks(paymentId);
      }
      const {return_url, status} = await processor.getPayment(paymentId);
      response.redirect(303, `${return_url}?${new URLSearchParams({payment_id: paymentId, status})}`);
    })
    .get('/onboarding/:profileId', async (request, response) => {
      const {profile_name} = await processor.getProfile(request.params.profileId);
      const form = markup`<p>Payments to ${profile_name} are paid out to this account.</p>
        <form method="post">
          <label>Routing number<input value="110000000" inputmode="numeric" required></label>
          <label>Account number<input value="000123456789" inputmode="numeric" required></label>
          <button class="button">Connect account</button>
        </form>`;
      response.send(renderHostedPage('Connect your bank', form));
    })
    .post('/onboarding/:profileId', async (request, response) => {
      await processor.activateProfile(request.params.profileId);
      response.send(
        renderHostedPage('Bank account connected', markup`<p>Close this page to return to the app.</p>`),
      );
    });
}
