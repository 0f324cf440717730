import { create as createQrCode } from 'qrcode';

import type { Event } from '../../api/types';
import type { Translation } from '../../i18n/useTranslation';
import { QUIET_ZONE_MODULE_COUNT } from './joinCode';

export type TableCardEvent = Pick<Event, 'name' | 'joinCode' | 'startsAt'> & { tasks: { title: string }[] };

type CardTranslation = Pick<Translation, 't' | 'locale' | 'formatLongDate'>;

const CARD_COUNT = 4;
const LISTED_TASK_COUNT = 3;
/** Longer text gets smaller type, so that it fits the card. */
const LONG_NAME_LENGTH = 22;
const LONG_TITLE_LENGTH = 44;

// Sizes are shares of the page width (cqw), because iOS and Android print millimetres at different scales. The page is
// slightly shorter than A4, so that rounding never adds a second one.
const STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { container-type: inline-size; color: #1A1A2E; background: white; font-family: system-ui, Roboto, sans-serif; }
main { display: grid; grid-template: 50% 50% / 50% 50%; height: 140cqw; font-size: 1.7cqw; line-height: 1.3; }
section { display: flex; flex-direction: column; align-items: center; justify-content: space-between;
    padding: 4.5cqw 4.5cqw 4cqw; overflow: hidden; overflow-wrap: anywhere; text-align: center; }
section:nth-child(odd) { border-right: 1px dashed #9494A8; }
section:nth-child(-n + 2) { border-bottom: 1px dashed #9494A8; }
h2 { color: #C8373F; font-size: 1.45cqw; letter-spacing: 0.14em; text-transform: uppercase; }
h1 { margin: 0.5cqw 0 0.3cqw; font-size: 4cqw; line-height: 1.15; }
h1.long { font-size: 2.3cqw; }
svg { display: block; width: 21cqw; height: 21cqw; margin: 0 auto; }
.code { font-size: 4cqw; font-weight: 700; letter-spacing: 0.16em; line-height: 1.1; text-indent: 0.16em; }
.label, .more { color: #55556A; font-size: 1.45cqw; }
ol { display: grid; gap: 0.6cqw; list-style: none; text-align: left; }
ol li { display: flex; align-items: center; gap: 1cqw; }
ol b { flex: none; width: 2.6cqw; height: 2.6cqw; border: 1px solid; border-radius: 50%; color: #C8373F;
    font-size: 1.45cqw; line-height: 2.35cqw; text-align: center; }
footer { width: 100%; padding-top: 1.4cqw; border-top: 1px solid #D5D5DF; }
ul { margin: 0.5cqw 0 0.2cqw; font-weight: 600; list-style: none; }
ul.long { font-size: 1.35cqw; line-height: 1.2; }
`;

function escapeHtml(text: string): string {
    return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderQrCode(text: string): string {
    const { size, data } = createQrCode(text, { errorCorrectionLevel: 'M' }).modules;
    const squares = Array.from(data, (isDark, index) =>
        isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
    );
    const origin = -QUIET_ZONE_MODULE_COUNT;
    const extent = size + 2 * QUIET_ZONE_MODULE_COUNT;
    return `<svg viewBox="${origin} ${origin} ${extent} ${extent}"><path d="${squares.join('')}"/></svg>`;
}

function renderCard(event: TableCardEvent, webLink: string, { t, formatLongDate }: CardTranslation): string {
    const steps = [t('invitations.cards.scanStep'), t('invitations.cards.snapStep'), t('invitations.cards.rateStep')];
    const titles = event.tasks.slice(0, LISTED_TASK_COUNT).map(({ title }) => title);
    const unlistedTaskCount = event.tasks.length - titles.length;
    const hasLongTitle = titles.some(({ length }) => length > LONG_TITLE_LENGTH);

    return `<section>
<header>
<h2>Knipsfest · ${t('invitations.cards.headline')}</h2>
<h1 dir="auto" class="${event.name.length > LONG_NAME_LENGTH ? 'long' : ''}">${escapeHtml(event.name)}</h1>
<p>${formatLongDate(event.startsAt)}</p>
</header>
<div>
${renderQrCode(webLink)}
<p class="label">${t('invitations.eventCode')}</p>
<p class="code">${escapeHtml(event.joinCode)}</p>
</div>
<ol>${steps.map((step, index) => `<li><b>${index + 1}</b>${step}</li>`).join('')}</ol>
<footer>
<h2>${t('invitations.cards.tasksHeading')}</h2>
<ul class="${hasLongTitle ? 'long' : ''}">${titles.map((title) => `<li dir="auto">${escapeHtml(title)}</li>`).join('')}</ul>
${unlistedTaskCount > 0 ? `<p class="more">${t('invitations.cards.moreTasks', { count: unlistedTaskCount })}</p>` : ''}
</footer>
</section>`;
}

/** Returns one A4 page of four equal cards. It has no filled areas, and loads nothing from the network. */
export function renderTableCards(event: TableCardEvent, webLink: string, translation: CardTranslation): string {
    return `<!doctype html>
<html lang="${translation.locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(event.name)}</title>
<style>${STYLES}</style>
</head>
<body><main>${renderCard(event, webLink, translation).repeat(CARD_COUNT)}</main></body>
</html>`;
}
