@import './phone.css';
@import './systemUi.css';
@import './panel.css';

[data-scheme='light'] {
  color-scheme: light;
  --page: #e3e9f3;
  --page-glow: #f6f9ff;
  --background: #f4f6fa;
  --card: #ffffff;
  --inset: #edf1f7;
  --border: #dde4ee;
  --text: #162033;
  --muted: #566479;
  --primary: #1f5ce0;
  --on-primary: #ffffff;
  --danger: #c81e1e;
  --raised: #ffffff;
  --bezel-edge: #4a5468;
  --wallpaper: linear-gradient(165deg, #dbe8ff, #b4c9f7 55%, #d9c8f5);
}

[data-scheme='dark'] {
  color-scheme: dark;
  --page: #07090e;
  --page-glow: #151d30;
  --background: #0e1119;
  --card: #181d28;
  --inset: #242a37;
  --border: #2a303d;
  --text: #e9edf2;
  --muted: #9ca8b8;
  --primary: #6ea4ff;
  --on-primary: #0b1220;
  --danger: #ff8585;
  --raised: #3a4356;
  --bezel-edge: #3a4254;
  --wallpaper: linear-gradient(165deg, #0d1730, #1b2f66 55%, #33215c);
}

body {
  margin: 0;
  -webkit-font-smoothing: antialiased;
  /* Hinting would round glyph widths, which a phone does not do. */
  text-rendering: geometricPrecision;
}

.preview {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(28px, 5vw, 64px);
  padding: 24px 28px;
  background: radial-gradient(
    ellipse at 40% 40%,
    var(--page-glow),
    var(--page) 75%
  );
  color: var(--text);
  font: 14px/1.4 'Inter-Regular', sans-serif;
  font-synthesis: none;
}

/* The resets are scoped, so that none of them reaches the app. */
:where(.panel, .system-dialog, .home-screen, .status-bar, .notice) {
  :where(&, *) {
    box-sizing: border-box;
  }
  :where(h1, h2, p, ul) {
    margin: 0;
    padding: 0;
  }
  :where(button) {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
  }
  :where(button, label, summary, input) {
    cursor: pointer;
  }
  :where(button:enabled:active) {
    opacity: 0.65;
  }
  :where(:focus-visible, label:has(:focus-visible)) {
    outline: 2px solid var(--primary);
    outline-offset: 1px;
  }
}

.icon::before {
  content: attr(data-glyph);
  display: block;
  font-family: 'Ionicons';
  line-height: 1;
}

.app-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 60px;
  aspect-ratio: 1;
  border-radius: 23%;
  color: #ffffff;
  font-size: 30px;
}

/* These inputs are transparent and cover the label that draws them. */
.radio-group label,
.sample-grid label {
  position: relative;
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
@keyframes slide-up {
  from {
    translate: 0 40px;
    opacity: 0;
  }
}

@media (max-width: 759px) {
  .preview {
    padding: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  .panel,
  .panel *,
  .scrim,
  .system-dialog,
  .home-screen,
  .notice {
    animation: none !important;
    transition: none !important;
  }
}
