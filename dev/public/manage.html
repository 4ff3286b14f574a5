<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Manage subscription</title>
    <link rel="stylesheet" href="store.css" />
  </head>
  <body>
    <h1>Manage subscription</h1>
    <dl>
      <dt>Subscription</dt>
      <dd>Billwren Premium</dd>
      <dt>Automatic renewal</dt>
      <dd>Off</dd>
    </dl>
    <p>
      This is the development store. A subscription bought here never renews, and ends on the date
      that Billwren shows in Settings.
    </p>
  </body>
</html>
