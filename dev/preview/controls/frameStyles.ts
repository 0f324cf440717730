export const FRAME_STYLES = `
    .preview { flex: 1; display: flex; justify-content: center; align-items: center; gap: 40px; padding: 16px;
        background: #0b0b16; color: #b0b0c0; font: 13px/18px system-ui, sans-serif; }
    .preview iframe { flex: none; width: 390px; height: min(844px, 100% - 16px); border: 8px solid #2a2a4a;
        border-radius: 28px; background: #1a1a2e; }
    .preview details { width: 300px; max-height: 100%; overflow-y: auto; scrollbar-width: thin; }
    .preview summary { padding: 8px 0; color: white; font-weight: 600; cursor: pointer; }
    .preview section { display: flex; flex-wrap: wrap; gap: 6px; margin-bottom: 12px; }
    .preview h2 { width: 100%; margin: 4px 0 0; font-size: 11px; letter-spacing: 1px; text-transform: uppercase; }
    .preview p, .preview label, .preview form, .preview .wide { width: 100%; margin: 0; text-align: left; }
    .preview p { overflow-wrap: anywhere; }
    .preview form { display: flex; gap: 6px; }
    .preview form input { flex: 1; min-width: 0; }
    .preview button, .preview form input { padding: 7px 10px; border: 1px solid #3a3a5a; border-radius: 10px;
        background: #16213e; color: white; font: inherit; }
    .preview button { cursor: pointer; }
    .preview button:hover, .preview input:focus { border-color: #4ecdc4; }
    .preview small { display: block; color: #b0b0c0; }
    .preview a { color: #4ecdc4; }
    @media (max-width: 760px) {
        .preview { flex-direction: column; align-items: stretch; gap: 0; padding: 0; }
        .preview iframe { flex: 1; width: 100%; min-height: 0; border: 0; border-radius: 0; }
        .preview details { width: auto; max-height: 45%; padding: 0 16px; }
    }
`;
