{% extends "pages/legal.html" %}
{% block text %}
<div class="card">
    <ul>
        <li>No account, no email address, no tracking and no advertising.</li>
        <li>Your photos are stored in Germany and shown only to the members of your event.</li>
        <li>They are deleted 30 days after the event ends.</li>
    </ul>
</div>
<h2>Who is responsible</h2>
{% include "pages/operator.html" %}
<h2>What we store</h2>
<ul>
    <li><strong>Your profile:</strong> a random id, your nickname, your language and when you started. If you allow
        notifications and your phone supplies one, also a push token.</li>
    <li><strong>Your events:</strong> which ones you joined and when, your role and your name there, and whether you
        were reminded of the deletion. For hosts: the event’s name, times, code and tasks.</li>
    <li><strong>Your photos:</strong> the image in three sizes, its task, its dimensions and average colour, and when
        you submitted it. Location, camera details and the file name are removed before it is stored.</li>
    <li><strong>Your ratings:</strong> the photo, your stars and the time.</li>
    <li><strong>Reports and hidden members:</strong> the photo you reported, the reason and the time, and whose photos
        you have hidden.</li>
</ul>
<p>We need this to run the competition for you (Art. 6(1)(b) GDPR). Showing other people who appear in a photo, handling
    reports and preventing abuse rest on the legitimate interest in a private, safe event album (Art. 6(1)(f) GDPR).
    Your IP address is used to answer requests and is counted for a short time to limit abuse. We don’t write it to our
    database or logs. These pages set no cookies.</p>
<h2>Who sees it</h2>
<p>The members of an event see your name and your photos there, and can save and share the photos. Anyone with the
    event’s code can become a member. Nobody else in the app sees the stars you gave, only averages after the end. The
    host sees the reasons for a report, but not who sent it. We look at a photo only if it has been reported.</p>
<p>Our servers are in Germany{% if settings.hosting_provider %}, at {{ settings.hosting_provider }}, who processes the
    data on our behalf{% endif %}. If a reminder is sent by push, its text, including the event’s name, and your push
    token pass through the notification service of your phone’s maker, possibly outside the EU. You can turn
    notifications off in your phone’s settings.</p>
<h2>When it is deleted</h2>
<ul>
    <li>Photos, ratings, reports and whose photos you have hidden: 30 days after the event ends, or as soon as the host
        deletes the event.</li>
    <li>A photo that you delete or replace, or that is removed: the image and its ratings at once; the record that it
        was uploaded, with the event’s other photos.</li>
    <li>When you leave or are removed: your name, photos and ratings in that event. A nameless record of the membership
        stays, and results that are already final don’t change.</li>
    <li>Event names, tasks and guest lists: when the host deletes the event.</li>
    <li>Your profile and the events you host: when you choose “Delete my data” in the app.</li>
</ul>
<p>Deleted data can remain in a backup in Germany for up to 24 hours. We can’t delete copies that other members have
    saved.</p>
<h2>On your phone</h2>
<p>The app keeps your access key, a copy of your events for offline use and photos that are waiting to be uploaded. It
    uses the camera and your photo library only when you ask it to.</p>
<h2>Your rights</h2>
<p>You can ask for access to your data, and for its correction, deletion, restriction or transfer, and you can object to
    its processing (Art. 15 to 21 GDPR). If you appear in a photo and don’t want to, report it in the app with “I am in
    this photo”, or write to us. You can also complain to a data protection authority.</p>
{% endblock %}
