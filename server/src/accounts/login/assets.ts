// The colours and shapes are those of the app's theme (mobile/constants/theme.ts).
export const STYLESHEET = `
:root {
  color-scheme: light dark;
  --brand: linear-gradient(135deg, #5a67d8, #764ba2);
  --backdrop: var(--brand);
  --card: #fff; --field: #f5f5f5; --outline: #c5c9e0;
  --text: #1f2557; --secondary: #5c6285; --accent: #4f46e5;
  --tonal: #f3f4ff; --on-tonal: #3b3f75;
  --danger: #b4232d; --danger-fill: #ffe9ec;
}
@media (prefers-color-scheme: dark) {
  :root {
    --backdrop: linear-gradient(135deg, #0f0f23, #1a1a3e, #2d1b69);
    --card: #1e1e1e; --field: #2c2c2e; --outline: #4a4e57;
    --text: #fafafa; --secondary: #a1a1aa; --accent: #818cf8;
    --tonal: #2a2b45; --on-tonal: #d5d9ff;
    --danger: #ff8f98; --danger-fill: #381a1e;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; place-items: center; min-height: 100vh; min-height: 100dvh; padding: 16px;
  background: var(--backdrop); color: var(--text);
  font: 15px/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
main, form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
main {
  width: 100%; max-width: 400px; padding: 24px; border-radius: 20px;
  background: var(--card); box-shadow: 0 4px 12px #00000047;
}
header, .lead { text-align: center; }
header p { color: var(--accent); font-size: 13px; font-weight: 600; }
h1 { font-size: 22px; font-weight: 800; letter-spacing: -0.3px; }
.lead, .hint { color: var(--secondary); }
label { display: block; margin-bottom: 6px; font-size: 13px; font-weight: 600; }
.box { position: relative; }
input {
  width: 100%; min-height: 48px; padding: 0 12px; font: inherit; font-size: 16px;
  border: 1px solid var(--outline); border-radius: 12px; background: var(--field); color: inherit;
}
#password { padding-right: 64px; }
input[aria-invalid] { border-color: var(--danger); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 1px; }
.hint, .error { margin-top: 6px; font-size: 13px; }
.error, .alert { color: var(--danger); }
.alert { padding: 12px; border-radius: 12px; background: var(--danger-fill); font-weight: 600; }
button, a {
  min-height: 44px; padding: 0 14px; border: 0; border-radius: 999px; background: none;
  color: var(--accent); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
}
a { display: grid; place-items: center; text-align: center; }
button:active, a:active { opacity: 0.7; }
nav { display: grid; gap: 4px; }
.primary { background: var(--brand); color: #fff; }
.tonal { background: var(--tonal); color: var(--on-tonal); }
#reveal { position: absolute; top: 2px; right: 2px; font-size: 13px; }
`;

/** The forms work without it: it only adds the button that shows the password. */
export const SCRIPT = `
const reveal = document.getElementById("reveal");
const password = document.getElementById("password");
if (reveal) {
  reveal.hidden = false;
  reveal.onclick = () => {
    const show = password.type === "password";
    password.type = show ? "text" : "password";
    reveal.textContent = show ? "Hide" : "Show";
  };
}
`;
