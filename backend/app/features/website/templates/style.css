:root { color-scheme: dark; }
* { box-sizing: border-box; }
body {
  background: #0f172a; color: #f8fafc; display: flex; flex-direction: column; gap: 32px; margin: 0 auto;
  font: 15px/1.5 Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
  max-width: 480px; min-height: 100vh; padding: 24px 16px;
}
main, form { display: flex; flex-direction: column; gap: 12px; }
main { flex: 1; overflow-wrap: anywhere; }
h1 { font-size: 28px; font-weight: 800; letter-spacing: -0.7px; line-height: 1.2; margin: 0; }
h2 { font-size: 17px; margin: 12px 0 0; }
p { color: #94a3b8; margin: 0; }
a { color: #38bdf8; font-weight: 600; text-decoration: none; }
footer { color: #94a3b8; font-size: 12px; text-align: center; }
label { color: #94a3b8; display: grid; font-size: 12px; font-weight: 600; gap: 6px; }
input, dl, .code { background: #111827; border: 1px solid #27344a; border-radius: 10px; color: #f8fafc; }
input { font: inherit; font-size: 16px; font-weight: 400; min-height: 48px; padding: 0 12px; }
dl { margin: 0; padding: 0 16px; }
dl div { display: flex; gap: 16px; justify-content: space-between; padding: 14px 0; }
dl div + div { border-top: 1px solid #27344a; }
dt { flex: none; font-weight: 600; }
dd { color: #94a3b8; margin: 0; text-align: right; }
button, .button {
  background: #38bdf8; border: 1px solid transparent; border-radius: 10px; color: #0f172a; cursor: pointer;
  display: grid; font: inherit; font-weight: 600; min-height: 50px; place-content: center;
}
button:active, .button:active { opacity: 0.65; }
.secondary { background: #172033; border-color: #27344a; color: #f8fafc; }
.apple { background: #fff; color: #000; }
.danger, .error { background: #f871711a; border: 1px solid #f8717166; color: #f87171; }
.error { border-radius: 8px; padding: 12px; }
.code { font-size: 32px; font-weight: 800; letter-spacing: 4px; padding: 16px; text-align: center; }
.brand { align-items: center; color: #f8fafc; display: flex; font-size: 20px; font-weight: 800; gap: 10px; }
.brand svg { width: 36px; }
