{% extends "legal.html" %}
{% block title %}Privacy policy{% endblock %}
{% block summary %}We keep what you give us so that a life can be remembered. We show no advertising, and we never sell your information.{% endblock %}
{% block sections %}
<p>Rosemary is run by {{ settings.operator_name }}, which is responsible for the information described here.</p>

<h2>What we keep, and why</h2>
<dl class="card">
<dt>Your account</dt>
<dd>Your name and email address, to sign you in and write to you. If you change your email address, we keep the earlier one, so that we can remove invitations to it when you delete your account. Your password is stored in a form that we cannot read.</dd>
<dt>Memorials</dt>
<dd>The names, dates, stories, photos, videos and recordings that you add. We keep each file exactly as you sent it, which can include where it was taken. Visitors see copies with the location removed.</dd>
<dt>Tributes and reports</dt>
<dd>What you write, your rating, and your name at the time.</dd>
<dt>Invitations</dt>
<dd>The email addresses that you invite, who has accepted, and whom you have named to look after a memorial.</dd>
<dt>Plaque orders</dt>
<dd>Your cart, delivery addresses, engraving and order history, with a payment reference and the last digits of your card. The full card number goes straight to the card processor and never reaches us.</dd>
<dt>Rosemary Plus</dt>
<dd>The app store’s reference for your subscription, its status and its end date.</dd>
<dt>Reminders</dt>
<dd>The days that you asked to be reminded of, and your time zone.</dd>
<dt>Technical information</dt>
<dd>Our logs record the time, kind and result of each request, without your internet address or anything that you wrote. We count requests from each internet address for a short time, to prevent abuse.</dd>
</dl>
<p>We use this information to provide the service that you asked for, to keep it safe, and to meet our accounting duties. Reminders are sent only if you turn them on.</p>

<h2>Who can see it</h2>
<ul>
<li>A memorial starts out private. Only its owner and the people who accept an invitation can open it.</li>
<li>A public memorial can be read by anyone, and found in Rosemary and through search engines.</li>
<li>A tribute appears with your name once the memorial’s owner or an editor approves it. Your email address is never shown with it.</li>
<li>The owner can download a copy of the memorial, with its original files and published tributes.</li>
<li>Our staff see orders so that they can make and send them, and reported content so that they can review it.</li>
</ul>

<h2>Companies that help us</h2>
<ul>
<li>Our hosting and email providers store the service and deliver its messages.</li>
<li>A card processor takes payment for plaques. Those who make and deliver your plaque receive the engraving and the delivery address.</li>
<li>Your app store takes payment for Plus. It receives a random number that identifies your account.</li>
<li>Google’s Firebase Crashlytics receives a report when the app fails. It holds technical details, such as the phone model and an installation number, and nothing that you wrote or uploaded.</li>
</ul>
<p>Some of them may work in another country. Otherwise, we share information only when the law requires it.</p>

<h2>On your phone and in your browser</h2>
<p>Memorial pages set no cookies and load nothing from other companies. The app keeps your sign-in, drafts, waiting uploads and recently viewed memorials on your phone, and clears them when you sign out. It uses the camera, microphone and photo library only when you choose to.</p>

<h2>How long we keep it</h2>
<ul>
<li>A memorial stays until its owner deletes it or closes their account.</li>
<li>A deleted memorial or account goes offline at once and can be restored for 30 days. After that we erase it, and with an account, its tributes, ratings, addresses and invitations too.</li>
<li>What you added as an editor of someone else’s memorial stays with that memorial.</li>
<li>If the successor whom you named has asked to look after a memorial, erasing waits until that request is settled.</li>
<li>Orders stay in our accounts, without your personal details once they are delivered or cancelled.</li>
<li>Erased information can remain in backups until they are replaced.</li>
</ul>

<h2>Your choices</h2>
<p>In the app you can correct your details, download your memorials, stop reminders and delete your account. You can also <a href="/delete-account">delete your account on the web</a>.</p>
<p>Write to us for a copy of what we hold about you, to object to how we use it, or if a memorial says something about you that should not be there. You can also complain to the data protection authority where you live.</p>

<h2>Children</h2>
<p>Accounts are for people aged 16 or over. If a younger child has made one, tell us and we will remove it.</p>

<h2>Changes</h2>
<p>If this policy changes in a way that matters, we will email you first.</p>
{% endblock %}
