/* On the web, gesture-handler turns off touch scrolling under every gesture. */
[data-testid^='pane-'] [style*='touch-action: none'] {
  touch-action: pan-y !important;
}

/* Android draws no permanent scroll bars, and no focus ring around a text field. */
#root * {
  scrollbar-width: none;
}

#root ::selection {
  background: #e8590c55;
}

#root input {
  outline: none;
}

.preview-handle {
  position: fixed;
  left: 0;
  bottom: 96px;
  width: 7px;
  height: 48px;
  padding: 0;
  border: 0;
  border-radius: 0 6px 6px 0;
  background: #83746d66;
  cursor: pointer;
}

.preview-panel {
  box-sizing: border-box;
  width: min(92vw, 480px);
  max-height: 88vh;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  color-scheme: light dark;
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

.preview-panel::backdrop {
  background: #0007;
}

.preview-panel header,
.preview-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 40px;
}

.preview-panel h2 {
  margin: 0;
  font:
    16px/22px Inter-SemiBold,
    sans-serif;
  overflow-wrap: anywhere;
}

.preview-panel button {
  padding: 10px 16px;
  border: 0;
  border-radius: 20px;
  background: #ffdbce;
  color: #591c00;
  font:
    14px/20px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}

.preview-panel :is(img, video, audio, iframe, pre) {
  display: block;
  width: 100%;
  margin: 12px 0 0;
  border: 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.preview-panel iframe {
  height: 64vh;
}
