:root {
    --background: #1a1a2e;
    --surface: #16213e;
    --border: #2a2a4a;
    --text: #ffffff;
    --secondary-text: #b0b0c0;
    --primary: #ff6b6b;
    --secondary: #4ecdc4;
    --warning: #ffa502;
    --heading-font: ui-rounded, system-ui, sans-serif;
}

* {
    box-sizing: border-box;
    margin: 0;
}

html {
    background:
        radial-gradient(circle at 0 0, #ff6b6b2b, transparent 420px),
        radial-gradient(circle at 100% 340px, #c084fc21, transparent 380px),
        radial-gradient(circle at 0 100%, #4ecdc41c, transparent 420px), var(--background);
}

body {
    display: flex;
    flex-direction: column;
    gap: 16px;
    max-width: 560px;
    min-height: 100dvh;
    margin: auto;
    padding: 16px 20px;
    color: var(--secondary-text);
    font: 1rem/1.5 system-ui, sans-serif;
    overflow-wrap: break-word;
}

header {
    display: flex;
    align-items: center;
    justify-content: space-between;
}

main,
article {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 16px;
}

h1,
h2,
strong {
    color: var(--text);
}

h1 {
    font: 700 clamp(1.375rem, 7vw, 2.125rem) / 1.2 var(--heading-font);
}

h2 {
    font: 700 1.25rem/1.25 var(--heading-font);
}

a {
    color: var(--secondary);
}

article h2 {
    margin: 12px 0 -8px;
}

article ul {
    display: grid;
    gap: 8px;
    padding-left: 20px;
}

article .card ul {
    color: var(--text);
}

::marker {
    color: var(--primary);
}

address {
    display: grid;
    font-style: normal;
    overflow-wrap: anywhere;
}

nav {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    column-gap: 16px;
}

nav a {
    padding: 12px 0;
    color: var(--secondary-text);
    font-size: 0.875rem;
}

nav a[aria-current] {
    color: var(--text);
    text-decoration: none;
}

.wordmark {
    background: linear-gradient(90deg, var(--primary), var(--warning)) text;
    color: transparent;
    font: 800 1.625rem/1.3 var(--heading-font);
}

.chip {
    padding: 12px 16px;
    border-radius: 999px;
    background: #4ecdc426;
    font-size: 0.875rem;
    font-weight: 700;
    text-decoration: none;
}

.hero {
    display: grid;
    justify-items: center;
    gap: 8px;
    text-align: center;
    text-wrap: balance;
}

.centered {
    margin: auto;
}

.prints {
    width: 240px;
    filter: drop-shadow(0 10px 16px #00000059);
}

.card {
    padding: 20px;
    border: 1px solid var(--border);
    border-radius: 24px;
    background: var(--surface);
}

.ticket {
    border-color: #ff6b6b80;
    box-shadow: 0 6px 18px #ff6b6b38;
    text-align: center;
}

.ticket h2 {
    color: var(--secondary-text);
    font: 700 0.75rem/1.35 system-ui, sans-serif;
    letter-spacing: 0.08em;
    text-transform: uppercase;
}

.code {
    margin-bottom: 12px;
    color: var(--text);
    font-size: clamp(1.75rem, 10vw, 2.75rem);
    font-weight: 700;
    letter-spacing: 0.14em;
    text-indent: 0.14em;
    user-select: all;
}

.button {
    flex: 1;
    display: block;
    padding: 13px 8px;
    border: 1px solid var(--secondary);
    border-radius: 16px;
    font-weight: 600;
    text-align: center;
    text-decoration: none;
}

.button:active,
.chip:active {
    transform: scale(0.96);
}

.button.primary {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--background);
    font-size: 1.0625rem;
}

.steps,
.steps ol {
    display: grid;
    gap: 14px;
}

.steps ol {
    padding: 0;
}

.steps li {
    display: flex;
    align-items: center;
    gap: 12px;
    counter-increment: step;
    line-height: 1.35;
}

.steps li::before {
    content: counter(step);
    flex: 0 0 32px;
    border-radius: 12px;
    background: #4ecdc426;
    color: var(--secondary);
    font-weight: 700;
    line-height: 32px;
    text-align: center;
}

.stores {
    display: flex;
    flex-wrap: wrap;
    gap: 12px;
    white-space: nowrap;
}

.assurance {
    font-size: 0.8125rem;
    text-align: center;
}
