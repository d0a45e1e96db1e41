@font-face {
  font-family: Inter;
  src: url('/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('/fonts/Inter-SemiBold.ttf');
}
:root {
  color-scheme: light dark;
  --ground: light-dark(#e9eef1, #1b1f21);
  --card: light-dark(#ffffff, #111314);
  --inset: light-dark(#e6ecf0, #2b3033);
  --text: light-dark(#111827, #ffffff);
  --quiet: light-dark(#525d69, #abb2b6);
  --accent: light-dark(#167266, #3dd9bf);
  --lift: 0 16px 40px rgb(0 0 0 / 22%);
  --bezel: light-dark(#24282a, #3a4044);
}
* {
  margin: 0;
}
body {
  background: var(--ground);
  color: var(--text);
  font:
    13px/1.4 Inter,
    sans-serif;
}
main {
  align-items: center;
  box-sizing: border-box;
  display: flex;
  flex-wrap: wrap;
  gap: 24px 48px;
  justify-content: center;
  min-height: 100vh;
  padding: 12px;
}
iframe {
  border: 0;
  display: block;
  height: 100%;
  width: 100%;
}
#phone {
  background: var(--card);
  height: clamp(568px, 100vh - 48px, 844px);
  margin: 12px;
  position: relative;
  width: 390px;
}
/* The bezel lies over the corners, since clipping a moving frame is slow without a GPU. */
#phone::after {
  border: 12px solid var(--bezel);
  border-radius: 40px;
  box-shadow: var(--lift);
  content: '';
  inset: -12px;
  pointer-events: none;
  position: absolute;
}
#watch {
  border: 8px solid var(--bezel);
  box-shadow: var(--lift);
  overflow: hidden;
  background: #000000;
  border-radius: 50%;
  height: 240px;
  width: 240px;
}
#watch[data-face='rectangular'] {
  border-radius: 58px;
  height: 269px;
  width: 220px;
}
.strap {
  background: linear-gradient(transparent, #167266 15%, #167266 85%, transparent) center / 124px 100%
    no-repeat;
  padding: 56px 0;
}
.beside {
  display: grid;
  gap: 24px;
  justify-items: center;
  text-align: center;
  width: 256px;
}
header img {
  border-radius: 14px;
}
header p,
ul {
  color: var(--quiet);
}
h1 {
  font-size: 28px;
  font-weight: 600;
  letter-spacing: -0.02em;
}
form {
  background: var(--card);
  border-radius: 20px;
  display: grid;
  gap: 14px;
  padding: 16px;
  width: 300px;
}
fieldset {
  align-items: center;
  border: 0;
  display: grid;
  gap: 6px;
  grid-template-columns: 1fr 1fr;
  padding: 0;
}
legend,
h2 {
  color: var(--accent);
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 0.08em;
  padding: 0 0 6px;
  text-transform: uppercase;
}
button,
select {
  background: var(--inset);
  border: 0;
  border-radius: 10px;
  color: inherit;
  cursor: pointer;
  font: inherit;
  height: 30px;
  padding: 0 8px;
}
button:hover {
  color: var(--accent);
}
button:active {
  opacity: 0.6;
}
.check {
  accent-color: var(--accent);
  align-items: center;
  display: flex;
  gap: 6px;
  height: 24px;
}
ul {
  font-size: 12px;
  height: 52px;
  list-style: none;
  margin-bottom: 6px;
  overflow: auto;
  padding: 0;
}
ul:empty::before {
  content: 'None yet';
}
