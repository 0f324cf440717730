import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '../../components/atoms/SectionLabel';
import { Skeleton } from '../../components/atoms/Skeleton';
import { useTranslation } from '../../i18n/useTranslation';
import { spacing } from '../../theme';
import { QueryFallback } from '../connectivity/QueryFallback';
import { CategoryTabs } from './CategoryTabs';
import { MAX_TASK_COUNT, type TaskDraft, type Template } from './taskDraft';
import { useTemplates } from './taskQueries';
import { TemplateRow } from './TemplateRow';

export interface TemplateLibraryProps {
    tasks: TaskDraft[];
    onCheck(template: Template): void;
    onUncheck(task: TaskDraft, template: Template): void;
}

export function TemplateLibrary({ tasks, onCheck, onUncheck }: TemplateLibraryProps) {
    const { t } = useTranslation();
    const query = useTemplates();
    const [category, setCategory] = useState<Template['category']>('creative');

    function renderTemplate(template: Template) {
        const task = tasks.find(({ templateId }) => templateId === template.id);
        return (
            <TemplateRow
                key={template.id}
                template={template}
                isChecked={task !== undefined}
                disabled={task === undefined && tasks.length >= MAX_TASK_COUNT}
                onPress={() => (task ? onUncheck(task, template) : onCheck(template))}
            />
        );
    }

    return (
        <View style={[styles.list, styles.library]}>
            <SectionLabel>{t('create.tasks.ideas')}</SectionLabel>
            <CategoryTabs selectedCategory={category} onSelect={setCategory} />
            {query.data ? (
                query.data.filter((template) => template.category === category).map(renderTemplate)
            ) : (
                <QueryFallback query={query} skeleton={<TemplateSkeleton />} />
            )}
        </View>
    );
}

function TemplateSkeleton() {
    return (
        <View style={styles.list}>
            <Skeleton height={72} />
            <Skeleton height={72} />
            <Skeleton height={72} />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
    library: { marginTop: spacing.sm },
});
