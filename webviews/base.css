html,
body {
  height: 100%;
  margin: 0;
}

body {
  color: var(--text);
  font-family: -apple-system, Roboto, 'Segoe UI', Inter, sans-serif;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
}
