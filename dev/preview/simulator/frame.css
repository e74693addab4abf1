@import '../fonts.css';

:root {
  --background: #0a1020;
  --surface: #131c31;
  --surface-raised: #1c2743;
  --border: #27345a;
  --text: #f4f7ff;
  --text-secondary: #a9b6d3;
  --accent: #22d3ff;
  --on-accent: #04121f;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: radial-gradient(circle at 40% 35%, #15223f, #050912 70%) fixed;
  color: var(--text);
  font: 14px 'Barlow-Regular';
}

button,
select {
  border: 0;
  color: inherit;
  font: 14px 'Barlow-SemiBold';
  cursor: pointer;
}

b {
  font-family: 'Barlow-Bold';
  font-weight: normal;
}

.glyph {
  font: 18px/1 'MaterialDesignIcons';
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  padding: 24px;
}

.phone {
  position: relative;
  width: 390px;
  height: min(844px, 100%);
  overflow: hidden;
  border-radius: 44px;
  background: var(--background);
  box-shadow:
    0 0 0 9px #02040a,
    0 0 0 11px #3a4668,
    0 30px 90px rgb(0 0 0 / 70%);
}

.phone.landscape {
  width: 844px;
  height: min(390px, 100%);
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12% 12px 40px;
  background: linear-gradient(160deg, #1d3160, #070b18 75%);
}

.lock-screen time {
  margin: 24px 0;
  font: 84px/1 'BarlowSemiCondensed-Bold';
  text-align: center;
}

.lock-screen > button {
  margin: auto auto 0;
  padding: 14px 28px;
  border-radius: 24px;
  background: rgb(255 255 255 / 12%);
}

.notification {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px;
  border-radius: 20px;
  background: rgb(255 255 255 / 12%);
  font-size: 15px;
}

.notification button {
  margin-left: auto;
  background: none;
  color: var(--accent);
}

.notification .glyph {
  padding: 9px;
  border-radius: 10px;
  background: var(--background);
  color: var(--accent);
}

@media (max-width: 799px) {
  main {
    padding: 0;
  }

  .phone,
  .phone.landscape {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }
}
