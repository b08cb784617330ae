<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Side by side · Banquette</title>
    <style>
      body {
        margin: 0;
        height: 100vh;
        display: flex;
        gap: 12px;
        padding: 12px;
        box-sizing: border-box;
        background: #0b0b0b;
        color: #fef8e8;
        font:
          13px/1.4 system-ui,
          sans-serif;
      }
      section {
        flex: 1 0 340px;
        display: flex;
        flex-direction: column;
      }
      h2 {
        margin: 0 12px;
        font-size: 15px;
      }
      p {
        margin: 0 12px 8px;
        min-height: 2lh;
        color: #a8aaac;
      }
      iframe {
        flex: 1;
        border: 1px solid #3d3d3d;
        border-radius: 28px;
      }
    </style>
  </head>
  <body>
    <section>
      <h2>Guest</h2>
      <p>
        Book tonight at Minuit Passé, and copy the code. The tab at the right edge has test logins
        and mail.
      </p>
      <iframe name="guest" title="Guest" src="/"></iframe>
    </section>
    <section>
      <h2>Door</h2>
      <p>Start a shift. With no webcam, choose “Type a code” and paste the guest’s.</p>
      <iframe name="door" title="Door" src="/"></iframe>
    </section>
    <section>
      <h2>Waiter</h2>
      <p>Answer the table’s call, add an order, then check it out.</p>
      <iframe name="waiter" title="Waiter" src="/"></iframe>
    </section>
    <section>
      <h2>Bar</h2>
      <p>Tap a ticket to start it, and again when it is ready.</p>
      <iframe name="bar" title="Bar" src="/"></iframe>
    </section>
  </body>
</html>
