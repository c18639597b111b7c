.workbench {
  --text: #17191b;
  --muted: #52575a;
  --border: #e8e3d9;
  --inset: #f2efe8;
  --accent: #f2601f;
  box-sizing: border-box;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  width: 100%;
  height: 100vh;
  padding: 0 24px;
  background: #ece8df;
  color: var(--text);
  font:
    14px/20px Archivo_400Regular,
    system-ui,
    sans-serif;

  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 56px);
    padding: 10px;
    border-radius: 56px;
    background: var(--text);
    box-shadow: 0 24px 48px rgb(23 25 27 / 20%);
  }
  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 46px;
    background: #faf8f4;
  }

  .panel {
    box-sizing: border-box;
    flex: 0 1 680px;
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(290px, 1fr));
    align-content: start;
    gap: 12px;
    height: min(912px, 100vh);
    padding: 24px 0;
    overflow-y: auto;
  }
  header,
  .wide {
    grid-column: 1 / -1;
  }
  section {
    display: flex;
    flex-direction: column;
    gap: 10px;
    padding: 16px 20px;
    border-radius: 20px;
    background: white;
  }

  h1 {
    margin: 0;
    font:
      28px/38px Oswald_600SemiBold,
      sans-serif;
  }
  h2 {
    margin: 0;
    color: var(--muted);
    font:
      12px/16px Archivo_600SemiBold,
      sans-serif;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }
  p {
    margin: 0;
    color: var(--muted);
  }
  strong {
    font:
      14px/20px Archivo_600SemiBold,
      sans-serif;
  }
  .clock {
    font:
      24px/32px Oswald_600SemiBold,
      sans-serif;
  }

  button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  .link {
    color: #b8430f;
    text-decoration: underline;
  }
  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    > * {
      padding: 7px 14px;
      border-radius: 999px;
      background: var(--inset);
      color: inherit;
      text-decoration: none;
    }
    > :hover {
      background: var(--border);
    }
    > [aria-current='true'] {
      background: var(--text);
      color: white;
    }
  }

  .row {
    display: flex;
    justify-content: space-between;
    align-items: center;
    min-height: 34px;
    cursor: pointer;
  }
  [role='switch'] {
    appearance: none;
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    background: radial-gradient(circle, white 8px, transparent 9px) left / 22px no-repeat #8c8981;
    cursor: pointer;
    transition: background 0.15s;
    &:checked {
      background-color: var(--accent);
      background-position: right;
    }
  }

  .notification {
    display: grid;
    padding: 10px 14px;
    border: 1px solid #f8d9c5;
    border-radius: 14px;
    background: #fff1e8;
    text-align: left;
  }

  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr + tr {
    border-top: 1px solid var(--border);
  }
  th {
    width: 140px;
    padding: 5px 0;
    font-weight: normal;
    text-align: left;
  }
  td {
    overflow: hidden;
    color: var(--muted);
    text-overflow: ellipsis;
    white-space: nowrap;
    &:first-of-type {
      width: 40px;
    }
  }
}
