import type { Schemas } from './records';

type Template = Schemas['Template'];

/** An excerpt of the real library, with the same titles. */
const TEMPLATE_ROWS: [Template['locale'], Template['category'], title: string, hint: string][] = [
    ['en', 'creative', 'Light and shadow', 'Find one strong light and let the shadows tell the story.'],
    ['en', 'creative', 'Reflections', 'A spoon, a window, a pair of sunglasses: show the party mirrored.'],
    ['en', 'creative', 'Through the glass', 'Your drink is the lens. What do you see through it?'],
    ['en', 'funny', 'Best dance move', 'Style counts, and courage counts double.'],
    ['en', 'funny', 'Caught at the buffet', 'Third helping? We need evidence.'],
    ['en', 'funny', 'The perfect photobomb', 'Serious in front, chaos at the back.'],
    ['en', 'romantic', 'The first dance', 'Move in close and wait until they only have eyes for each other.'],
    ['en', 'romantic', 'Happy tears', 'Keep an eye on the front row during the speeches.'],
    ['en', 'romantic', 'That look', 'One person looking at another as if the room were empty.'],
    ['de', 'creative', 'Licht und Schatten', 'Such dir ein starkes Licht und lass die Schatten erzählen.'],
    ['de', 'funny', 'Der beste Tanzschritt', 'Stil zählt, Mut zählt doppelt.'],
    ['de', 'romantic', 'Freudentränen', 'Behalte bei den Reden die erste Reihe im Blick.'],
];

export const TEMPLATES: Template[] = TEMPLATE_ROWS.map(([locale, category, title, hint], index) => ({
    id: `00000000-0000-4000-a000-${String(index).padStart(12, '0')}`,
    category,
    title,
    hint,
    locale,
}));
