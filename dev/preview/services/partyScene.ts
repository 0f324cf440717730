const LIGHT_COLORS = ['#FFD166', '#FF9F6B', '#FFE9B0', '#FF6B6B'];
const BALLOONS = [
    { x: 400, y: 760, color: '#4ECDC4' },
    { x: 810, y: 800, color: '#C084FC' },
    { x: 600, y: 670, color: '#FF6B6B' },
];

function drawStringLights(top: number): string {
    const bulbs = Array.from({ length: 13 }, (_, index) => {
        const progress = index / 12;
        const y = top + 14 + 520 * progress * (1 - progress);
        const position = `cx="${progress * 1200}" cy="${y}" fill="${LIGHT_COLORS[index % LIGHT_COLORS.length]}"`;
        return `<circle ${position} r="38" opacity=".7" filter="url(#blur)"/><circle ${position} r="12"/>`;
    });
    return `<path d="M0 ${top}Q600 ${top + 260} 1200 ${top}" fill="none" stroke="#120f24" stroke-width="4"/>${bulbs.join('')}`;
}

function drawBalloon({ x, y, color }: (typeof BALLOONS)[number]): string {
    return `<path d="M${x} ${y + 165}Q${x} 1200 600 1600" fill="none" stroke="#fff" stroke-opacity=".5" stroke-width="3"/>
        <path d="M${x} ${y + 150}l-16 34h32z" fill="${color}"/>
        <ellipse cx="${x}" cy="${y}" rx="135" ry="165" fill="${color}"/>
        <ellipse cx="${x}" cy="${y}" rx="135" ry="165" fill="url(#shine)"/>`;
}

/** Returns a data URL of balloons under string lights at dusk. */
export function drawPartyScene(): string {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
        <linearGradient id="sky" x2="0" y2="1">
            <stop stop-color="#191540"/><stop offset=".6" stop-color="#71356f"/><stop offset="1" stop-color="#f58f5e"/>
        </linearGradient>
        <radialGradient id="shine" cx=".35" cy=".28" r=".8">
            <stop stop-color="#fff" stop-opacity=".65"/><stop offset=".35" stop-color="#fff" stop-opacity="0"/>
            <stop offset="1" stop-opacity=".35"/>
        </radialGradient>
        <filter id="blur" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="18"/></filter>
        <rect width="1200" height="1600" fill="url(#sky)"/>
        ${[120, 330].map(drawStringLights).join('')}${BALLOONS.map(drawBalloon).join('')}
    </svg>`;
    return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
