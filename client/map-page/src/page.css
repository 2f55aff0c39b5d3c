@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  font-family: system-ui, sans-serif;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#map {
  background: var(--color-info-tint);
}

/* The pin stays at the centre, and the map moves under it. */
#pin {
  position: fixed;
  top: 50%;
  left: 50%;
  z-index: 1000;
  pointer-events: none;
}

#pin::before {
  content: '';
  position: absolute;
  inset: -4px -9px;
  border-radius: 50%;
  background: var(--color-scrim);
  opacity: 0.3;
}

#pin-head {
  position: absolute;
  bottom: 7px;
  left: -18px;
  box-sizing: border-box;
  width: 36px;
  height: 36px;
  border: 11px solid var(--color-primary);
  border-radius: 50% 50% 50% 2px;
  background: var(--color-on-primary);
  box-shadow: 0 0 0 2px var(--color-surface);
  transform: rotate(-45deg);
  transition: bottom 0.15s;
}

#pin.is-moving #pin-head {
  bottom: 15px;
}

#pin-label {
  position: absolute;
  bottom: 56px;
  padding: 7px 14px;
  border-radius: 999px;
  background: var(--color-foreground);
  color: var(--color-surface);
  font-size: 14px;
  font-weight: 700;
  white-space: nowrap;
  transform: translateX(-50%);
}

#pin-label:empty {
  visibility: hidden;
}

#map .leaflet-control {
  margin: 16px;
}

#map .leaflet-bar {
  overflow: hidden;
  border: 1px solid var(--color-border-strong);
  border-radius: 16px;
}

#map .leaflet-bar a {
  width: 48px;
  height: 48px;
  border-color: var(--color-border);
  background: var(--color-surface);
  color: var(--color-foreground);
  font:
    24px/46px system-ui,
    sans-serif;
}

#map .leaflet-bar a:active,
#map .leaflet-bar a.leaflet-disabled {
  background: var(--color-neutral-tint);
}

#map .leaflet-control-scale-line {
  border-color: var(--color-muted);
  background: none;
  color: var(--color-foreground);
  text-shadow: none;
}
