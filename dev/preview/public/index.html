<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Sconce</title>
    <link rel="icon" href="data:,">
    <style>
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; background: #09090b; }
      #root { display: flex; }
      #startup { margin: auto; padding: 24px; text-align: center; font: 15px/1.5 system-ui, sans-serif; color: #a3a3a3; animation: startup-appear .3s .6s both; }
      #startup strong { display: block; font-size: 22px; color: #fafafa; }
      #startup progress { display: block; width: 160px; margin: 20px auto; accent-color: #a3e635; color-scheme: dark; }
      @keyframes startup-appear { from { opacity: 0; } }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="startup" role="status">
        <strong>Starting Sconce</strong>
        <progress aria-label="Starting Sconce"></progress>
        <span>The first start builds the app, which can take a minute or two.</span>
      </div>
    </div>
    <script>
      addEventListener('error', ({ target }) => {
        const startup = document.getElementById('startup');
        if (startup && (target === window || target instanceof HTMLScriptElement)) {
          startup.querySelector('strong').textContent = 'Sconce could not start';
          startup.querySelector('progress').style.visibility = 'hidden';
          startup.querySelector('span').textContent = 'The terminal or the browser console shows why. Fix that, then reload.';
        }
      }, true);
    </script>
  </body>
</html>
