from collections import Counter

import pytest

from knipsfest.tasks.schemas import TaskInput


@pytest.fixture(params=["en", "de"])
def localized_templates(request, host):
    return host.get(f"/templates?locale={request.param}").json["items"]


@pytest.mark.parametrize("category", ["creative", "funny", "romantic"])
def test_category_has_at_least_20_templates(localized_templates, category):
    assert Counter(template["category"] for template in localized_templates)[category] >= 20


def test_titles_are_unique(localized_templates):
    assert len({template["title"] for template in localized_templates}) == len(localized_templates)


def test_every_template_is_a_valid_task_with_a_hint(localized_templates):
    task_inputs = [TaskInput(title=template["title"], hint=template["hint"]) for template in localized_templates]

    assert all(task_input.hint for task_input in task_inputs)
