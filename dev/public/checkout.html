<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Checkout</title>
    <link rel="stylesheet" href="store.css" />
  </head>
  <body>
    <h1>Billwren Premium</h1>
    <dl>
      <dt>Plan</dt>
      <dd id="plan"></dd>
      <dt>Price</dt>
      <dd id="price"></dd>
      <dt>First payment</dt>
      <dd id="firstPayment"></dd>
      <dt>Purchase email</dt>
      <dd id="email"></dd>
    </dl>
    <p>This is the development store, and nothing is charged. Use the email above to restore.</p>
    <button class="primary" onclick="sendSignal('finished')">Confirm purchase</button>
    <button onclick="sendSignal('cancelled')">Cancel</button>

    <script>
      const { plan, price, trialDayCount, email } = Object.fromEntries(
        new URLSearchParams(location.search),
      );
      const isWeekly = plan === 'weekly';

      setText('plan', isWeekly ? 'Weekly' : 'Annual');
      setText('price', `${price} a ${isWeekly ? 'week' : 'year'}`);
      setText('firstPayment', trialDayCount === '0' ? 'Today' : `After ${trialDayCount} free days`);
      setText('email', email);

      function setText(elementId, text) {
        document.getElementById(elementId).textContent = text;
      }

      // A signal grants nothing: the app asks its subscription service for the result.
      function sendSignal(signal) {
        (window.ReactNativeWebView ?? window.parent).postMessage(signal);
      }
    </script>
  </body>
</html>
