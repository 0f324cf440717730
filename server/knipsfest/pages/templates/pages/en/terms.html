{% extends "pages/legal.html" %}
{% block text %}
<div class="card">
    <ul>
        <li>Only upload photos that you took and that the people in them are happy with.</li>
        <li>Every guest of the event can see, save and share them.</li>
        <li>Photos are deleted 30 days after the event ends, so save your favourites.</li>
    </ul>
</div>
<h2>The service</h2>
<p>Knipsfest runs a photo competition for a single event. A host sets tasks; guests upload photos and rate each other’s.
    It is free of charge. If you are under 16, you need a parent’s or guardian’s permission. It is provided by:</p>
{% include "pages/operator.html" %}
<h2>Your access</h2>
<p>There is no account or password: your access is stored on your phone. If you lose the phone or delete the app, we
    can’t restore it. Anyone who has an event’s code can join that event, so only pass it on to its guests.</p>
<h2>Your photos</h2>
<p>Your photos stay yours. You allow us to store and resize them and show them to the members of the event until they
    are deleted. You allow those members to save and share them for private purposes. Ask the photographer and the
    people in a photo before you publish it.</p>
<h2>What isn’t allowed</h2>
<p>We don’t tolerate unlawful or abusive content. Don’t upload or write anything that:</p>
<ul>
    <li>shows people against their will, or children without their parents’ consent,</li>
    <li>is sexually explicit, violent, hateful or meant to humiliate someone,</li>
    <li>infringes someone else’s rights, or is advertising or spam.</li>
</ul>
<p>Don’t guess event codes, manipulate ratings or disrupt the service.</p>
<h2>Reports and removal</h2>
<p>You can report any photo and hide all photos of another member. The host can remove photos and guests from their
    event. We review reports ourselves, without automated decisions, and may remove photos or users that break these
    terms. If you disagree with a decision, write to us.</p>
<h2>Deletion and availability</h2>
<p>Knipsfest is not an archive. All photos of an event are deleted 30 days after it ends, or earlier if the host deletes
    the event. We can’t promise that the service is always available. You can stop using it at any time with “Delete my
    data” in your profile.</p>
<h2>Liability and law</h2>
<p>We are fully liable for intent and gross negligence, and for injury to life, body or health. For slight negligence we
    are only liable if we breach an essential obligation, and only for typical, foreseeable damage. German law applies;
    the mandatory consumer protection of the country you live in is unaffected.</p>
{% endblock %}
