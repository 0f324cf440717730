import { create as createQrCode } from 'qrcode';

import type { Event } from '../../api/types';
import type { Translation } from '../../i18n/useTranslation';
import { QUIET_ZONE_MODULE_COUNT } from './joinCode';

export type TableCardEvent = Pick<Event, 'name' | 'joinCode' | 'startsAt'> & { tasks: { title: string }[] };

type CardTranslation = Pick<Translation, 't' | 'locale' | 'formatLongDate'>;

const CARD_COUNT = 4;
const MAX_LISTED_TASK_COUNT = 3;
/** The room for the listed titles, in characters. */
const MAX_LISTED_TITLES_LENGTH = 90;
/** A longer name gets smaller type. */
const MAX_SHORT_NAME_LENGTH = 16;

const CROWN_SVG = `<svg class="crown" viewBox="0 0 120 20">
<path d="M50 17 48 6l7 5 5-8 5 8 7-5-2 11z" fill="none" stroke="#E08E00" stroke-width="1.6" stroke-linejoin="round"/>
<g stroke-width="2.6" stroke-linecap="round">
<path d="M8 9l3 3M88 14v.1" stroke="#4ECDC4"/><path d="M33 15l4-2M108 8l4-2" stroke="#FF6B6B"/>
<path d="M23 6v.1M97 5l1 3" stroke="#C084FC"/>
</g></svg>`;

// Sizes are shares of the page width (cqw), because iOS and Android print millimetres at different scales. The page is
// slightly shorter than A4, so that rounding never adds a second one.
const STYLES = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { container-type: inline-size; color: #1A1A2E; background: white; font-family: system-ui, Roboto, sans-serif; }
main { display: grid; grid-template: 50% 50% / 50% 50%; height: 140cqw; font-size: 1.7cqw; line-height: 1.3; }
section { display: flex; flex-direction: column; align-items: center; gap: 1.4cqw; padding: 3.6cqw 4cqw;
    overflow: hidden; overflow-wrap: anywhere; text-align: center; }
section:nth-child(odd) { border-right: 1px dashed #9494A8; }
section:nth-child(-n + 2) { border-bottom: 1px dashed #9494A8; }
.crown { display: block; width: 21cqw; margin: 0 auto 0.4cqw; }
h2 { color: #C8373F; font-size: 1.35cqw; letter-spacing: 0.14em; text-transform: uppercase; }
h1 { margin: 0.4cqw 0 0.2cqw; font: 700 3.8cqw/1.15 ui-rounded, system-ui, Roboto, sans-serif; }
h1.long { font-size: 2.3cqw; }
/* The QR code takes the height that the texts leave. */
figure { position: relative; flex: 1; width: 100%; min-height: 15cqw; margin: -1cqw 0 -1.4cqw; }
figure svg { position: absolute; inset: 0; width: 100%; height: 100%; }
.code { font-size: 3.8cqw; font-weight: 700; letter-spacing: 0.16em; line-height: 1.1; text-indent: 0.16em; }
.note { color: #55556A; font-size: 1.45cqw; }
ol { display: grid; gap: 0.4cqw; list-style: none; text-align: left; }
ol li { display: flex; align-items: center; gap: 1cqw; }
ol b { flex: none; display: grid; place-items: center; width: 2.4cqw; height: 2.4cqw; border: 1px solid;
    border-radius: 50%; color: #C8373F; font-size: 1.35cqw; }
footer { width: 100%; padding-top: 1.4cqw; border-top: 1px solid #D5D5DF; }
ul { margin: 0.4cqw 0 0.2cqw; font-weight: 600; list-style: none; }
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

function selectListedTitles(tasks: TableCardEvent['tasks']): string[] {
    const titles: string[] = [];
    for (const { title } of tasks) {
        if (titles.length < MAX_LISTED_TASK_COUNT && [...titles, title].join('').length <= MAX_LISTED_TITLES_LENGTH) {
            titles.push(title);
        }
    }
    return titles;
}

function renderCard(event: TableCardEvent, webLink: string, { t, formatLongDate }: CardTranslation): string {
    const steps = [t('invitations.cards.scanStep'), t('invitations.cards.snapStep'), t('invitations.cards.rateStep')];
    const titles = selectListedTitles(event.tasks);
    const unlistedTaskCount = event.tasks.length - titles.length;

    return `<section>
<header>
${CROWN_SVG}
<h2>Knipsfest · ${t('invitations.cards.headline')}</h2>
<h1 dir="auto" class="${event.name.length > MAX_SHORT_NAME_LENGTH ? 'long' : ''}">${escapeHtml(event.name)}</h1>
<p>${formatLongDate(event.startsAt)}</p>
</header>
<figure>${renderQrCode(webLink)}</figure>
<div>
<p class="note">${t('invitations.eventCode')}</p>
<p class="code">${escapeHtml(event.joinCode)}</p>
</div>
<ol>${steps.map((step, index) => `<li><b>${index + 1}</b>${step}</li>`).join('')}</ol>
<footer>
<h2>${t('invitations.cards.tasksHeading')}</h2>
<ul>${titles.map((title) => `<li dir="auto">${escapeHtml(title)}</li>`).join('')}</ul>
${unlistedTaskCount > 0 ? `<p class="note">${t('invitations.cards.moreTasks', { count: unlistedTaskCount })}</p>` : ''}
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
