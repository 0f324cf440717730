import type { Template } from './taskDraft';

export const TEMPLATE_CATEGORIES: Template['category'][] = ['creative', 'funny', 'romantic'];

const TEMPLATES_PER_CATEGORY = 2;

/** Returns the library's first templates of each category, with the categories alternating. */
export function selectSuggestedMix(templates: Template[]): Template[] {
    const templatesByCategory = TEMPLATE_CATEGORIES.map((category) =>
        templates.filter((template) => template.category === category),
    );
    return Array.from({ length: TEMPLATES_PER_CATEGORY }, (_, index) =>
        templatesByCategory.flatMap((categoryTemplates) => categoryTemplates[index] ?? []),
    ).flat();
}
