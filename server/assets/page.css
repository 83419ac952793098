/* The colours and type follow the app's tokens in src/styles. */

@font-face {
  font-family: Rubik;
  font-weight: 400;
  font-display: swap;
  src: url('/assets/Rubik_400Regular.ttf');
}
@font-face {
  font-family: Rubik;
  font-weight: 500;
  font-display: swap;
  src: url('/assets/Rubik_500Medium.ttf');
}
@font-face {
  font-family: 'Frank Ruhl Libre';
  font-weight: 400;
  font-display: swap;
  src: url('/assets/FrankRuhlLibre_400Regular.ttf');
}
@font-face {
  font-family: 'Frank Ruhl Libre';
  font-weight: 700;
  font-display: swap;
  src: url('/assets/FrankRuhlLibre_700Bold.ttf');
}

:root {
  --background: #f6f3ee;
  --surface: #fff;
  --border: #e9e4dc;
  --text: #1f2a2e;
  --text-secondary: #5f6a6e;
  --primary: #0e7490;
  --on-primary: #fff;
  --primary-container: #e3f3f8;
  --error: #b23a48;
  --accent: #7a5c14;
  --accent-container: #f7edd2;
  --header-start: #58bedb;
  --header-end: #eadfcb;
  --on-header: #12303a;
  --header-control: rgb(255 255 255 / 50%);
  --shadow: 0 6px 24px rgb(92 70 35 / 10%);
  --serif: 'Frank Ruhl Libre', 'New York', Georgia, 'Noto Serif', 'Noto Serif Hebrew', serif;
  --gradient-angle: 110deg;
  --gutter: max(16px, (100% - 1040px) / 2);
}
:root[dir='rtl'] {
  --gradient-angle: 250deg;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d171c;
    --surface: #16242b;
    --border: #273840;
    --text: #f1eee9;
    --text-secondary: #a5b3b9;
    --primary: #5cc4e2;
    --on-primary: #06222c;
    --primary-container: #15384a;
    --error: #f2929b;
    --accent: #e5c77f;
    --accent-container: #3a3118;
    --header-start: #134b5e;
    --header-end: #4a4130;
    --on-header: #f1eee9;
    --header-control: rgb(6 34 44 / 40%);
    --shadow: 0 6px 24px rgb(0 0 0 / 30%);
  }
}

.food {
  --fill: #c2502f;
}
.cafe {
  --fill: #96682b;
}
.bar {
  --fill: #8a4fa3;
}
.sight,
.viewpoint {
  --fill: #0e7490;
}
.nature,
.beach {
  --fill: #2e7d4f;
}
.stay {
  --fill: #2563a8;
}
.culture {
  --fill: #a83a62;
}
.shopping {
  --fill: #5b57b5;
}
.activity {
  --fill: #b05a0c;
}
.other {
  --fill: #566a73;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    400 1rem / 1.4 Rubik,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2 {
  font-family: var(--serif);
  font-weight: 700;
  line-height: 1.15;
}
a {
  color: inherit;
  text-decoration: none;
}
a:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
.sprite {
  position: absolute;
  width: 0;
  height: 0;
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 20px;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 500;
}
.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.button:hover,
.button:active,
.booking:hover,
.language:hover {
  opacity: 0.85;
}

/* Header */

.top-bar {
  position: absolute;
  inset: 0 0 auto;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px var(--gutter);
  color: var(--on-header);
  font-weight: 500;
}
body:has(.cover img) .top-bar {
  --header-control: rgb(13 23 28 / 55%);
  color: #fff;
}
.brand {
  display: flex;
  align-items: center;
  gap: 6px;
  font: 700 1.375rem var(--serif);
}
.logo {
  width: 26px;
  height: 26px;
  fill: currentcolor;
}
.language {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  background: var(--header-control);
  font-size: 0.875rem;
}
.cover {
  position: relative;
  height: 170px;
  background: linear-gradient(var(--gradient-angle), var(--header-start), var(--header-end));
}
.cover:has(img) {
  height: clamp(320px, 42vw, 480px);
}
.cover img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.cover:has(img)::after {
  position: absolute;
  inset: 0;
  background: linear-gradient(rgb(6 16 20 / 78%), transparent 170px);
  content: '';
}

/* Map summary */

.map {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  margin-top: -28px;
}
.summary {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  padding: 24px 20px 20px;
  border-radius: 28px;
  background: var(--surface);
  box-shadow: var(--shadow);
}
.summary h1 {
  margin-top: -6px;
  font-size: 2rem;
}
.details {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.flag {
  width: 22px;
}
.note {
  font: 400 1.125rem / 1.45 var(--serif);
  white-space: pre-line;
}
.creator {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 500;
}
.creator .details {
  font-weight: 400;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary);
  color: var(--on-primary);
}

.overview {
  width: 100%;
  border-radius: 20px;
  background: var(--background);
  direction: ltr;
}
.overview .grid {
  fill: none;
  stroke: var(--border);
}
.overview .scale {
  fill: none;
  stroke: var(--text-secondary);
  stroke-width: 1.5;
}
.overview text {
  fill: var(--text-secondary);
  font-size: 11px;
}
.overview a circle {
  fill: var(--fill);
  stroke: var(--surface);
  stroke-width: 2.5;
}
.overview a text {
  fill: #fff;
  font-size: 12px;
  font-weight: 500;
  text-anchor: middle;
  dominant-baseline: central;
}

/* Places */

.places {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
  padding: 0 16px;
}
.place {
  overflow: hidden;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--shadow);
  scroll-margin: 16px;
}
.place:target {
  outline: 3px solid var(--primary);
}
.gallery {
  display: flex;
  gap: 3px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  scrollbar-width: thin;
}
.gallery > * {
  flex: 0 0 86%;
  min-width: 0;
  aspect-ratio: 3 / 2;
  background: var(--fill);
  scroll-snap-align: center;
}
.gallery > :only-child {
  flex-basis: 100%;
}
.gallery img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  object-fit: cover;
}
.gallery video {
  background: #0d171c;
}
.place-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  padding: 18px 16px 16px;
}
.place header {
  display: flex;
  align-items: center;
  gap: 12px;
}
.place h2 {
  margin-bottom: 2px;
  font-size: 1.4rem;
}
.badge {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 14px;
  background: linear-gradient(135deg, rgb(255 255 255 / 28%), rgb(0 0 0 / 14%)), var(--fill);
  color: #fff;
  font-size: 21px;
}
.number {
  position: absolute;
  inset-block-start: -7px;
  inset-inline-start: -7px;
  min-width: 24px;
  padding: 0 5px;
  border-radius: 12px;
  background: #fff;
  box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
  color: #1f2a2e;
  font-size: 12px;
  font-weight: 500;
  line-height: 24px;
  text-align: center;
  white-space: nowrap;
}
.booking {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
}
.booking > .icon {
  color: var(--primary);
  font-size: 1.25rem;
}
.booking strong {
  font-weight: 500;
}
.booking-label {
  flex: 1 1 7rem;
}
.discount {
  display: inline-flex;
  align-items: center;
  justify-self: start;
  gap: 6px;
  padding: 5px 12px;
  border-radius: 14px;
  background: var(--accent-container);
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 500;
}
.booking + .details {
  margin-top: -8px;
  font-size: 0.8125rem;
}
.pagination {
  display: flex;
  gap: 12px;
}
.pagination .button {
  flex: 1;
}
.empty {
  padding: 40px 16px;
  color: var(--text-secondary);
  text-align: center;
}

/* Unavailable map */

.notice {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 14px;
  width: min(440px, 100% - 32px);
  margin: -56px auto 0;
  padding: 40px 24px 28px;
  border-radius: 28px;
  background: var(--surface);
  box-shadow: var(--shadow);
  text-align: center;
}
.cover:has(+ .notice) {
  height: 240px;
}
.notice p {
  color: var(--text-secondary);
}
.notice .button {
  justify-self: stretch;
  margin-top: 10px;
}
.notice form:not([hidden]) {
  display: grid;
  justify-self: stretch;
  gap: 8px;
  text-align: start;
}
.notice input {
  min-width: 0;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--text-secondary);
  border-radius: 16px;
  background: var(--background);
  color: inherit;
  font: inherit;
}
.notice label {
  font-weight: 500;
}
.notice button {
  border: 0;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
.notice .danger {
  background: var(--error);
  color: var(--surface);
}
.notice .error {
  color: var(--error);
}
.notice-icon {
  display: grid;
  place-items: center;
  width: 88px;
  height: 88px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 34px;
}

footer {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 40px 16px 48px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
}
.stores {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
  margin-top: 8px;
}
footer .logo {
  color: var(--primary);
}

@media (width >= 860px) {
  .map {
    grid-template-columns: 400px minmax(0, 1fr);
    gap: 32px;
    align-items: start;
    margin-top: 0;
    padding: 0 var(--gutter);
  }
  .summary {
    margin-top: -88px;
    padding: 28px 24px 24px;
  }
  .places {
    gap: 24px;
    padding: 32px 0 0;
  }
  .place-body {
    padding: 22px 24px 24px;
  }
  .place .button {
    justify-self: start;
  }
}
@media (width >= 860px) and (height >= 760px) {
  .summary {
    position: sticky;
    top: 24px;
  }
}
@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}
