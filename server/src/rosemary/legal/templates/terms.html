{% extends "legal.html" %}
{% block title %}Terms of use{% endblock %}
{% block summary %}What you add to Rosemary stays yours. Please treat the people remembered here, and those who miss them, with care.{% endblock %}
{% block sections %}
<p>These terms are an agreement between you and {{ settings.operator_name }}, which runs Rosemary. You accept them by creating an account. Our <a href="/privacy">privacy policy</a> explains what we keep.</p>

<h2>Your account</h2>
<p>You must be 16 or over. Keep your password to yourself and your email address up to date, because that is where we send notices about your memorials.</p>

<h2>What you add</h2>
<p>You keep all rights to your words, photos, videos and recordings. You allow us to store them, convert them and show them to the people who can open the memorial. Its owner can keep a copy. Add only what you have the right to share.</p>

<h2>What is not allowed</h2>
<ul>
<li>Abuse, harassment, hatred, sexual content, or anything unlawful.</li>
<li>A memorial for a living person, or one that is meant to mislead.</li>
<li>Private details of living people without their agreement.</li>
<li>Advertising, scams, or attempts to disrupt the service.</li>
</ul>
<p>We do not tolerate these. You can report a memorial or a tribute, and an owner can block its author. We review reports and take down what breaks these terms. If you think we were wrong, write to us.</p>

<h2>Looking after a memorial</h2>
<ul>
<li>The owner decides who can see a memorial, who can edit it, and which tributes appear.</li>
<li>The owner can hand it over to someone they have invited, or name a successor. If the successor asks to take it over, we email the owner, who has 30 days to decline.</li>
<li>A deleted memorial can be restored for 30 days. After that it is gone for good, and any plaque with its code no longer opens it.</li>
</ul>

<h2>Rosemary Plus</h2>
<ul>
<li>Memorials are free. Plus is an optional subscription that gives all the memorials you own more room for photos, videos and recordings.</li>
<li>Your app store shows the price and the period, and takes the payment. Plus renews by itself until you cancel it in the store, at least 24 hours before the period ends. Refunds are handled by the store.</li>
<li>After you cancel, Plus lasts until the end of the paid period. Everything that you added stays. You can add more once the memorial is within the free allowance.</li>
<li>Deleting your account does not stop the store’s payments, so please cancel there too.</li>
</ul>

<h2>Plaques</h2>
<ul>
<li>Your text is engraved exactly as written. Please check the proof before you pay.</li>
<li>Prices include tax, and shipping is shown before you pay. Delivery dates are estimates.</li>
<li>You can cancel for a full refund until production starts. After that we cannot take a plaque back for a change of mind, because it is made for you.</li>
<li>If a plaque arrives damaged or differs from its proof, write to us and we will replace it or refund you.</li>
<li>A cemetery may require permission before a plaque is fixed. Please ask them before you order.</li>
</ul>

<h2>Keeping a memorial for the future</h2>
<p>We work to keep Rosemary available, but cannot promise that it will never be interrupted or that it will run forever. An owner can download a complete copy at any time, free of charge, and it opens without Rosemary. We encourage you to keep one.</p>
<p>If we ever have to close, we will email owners beforehand so that they can download their memorials. We may keep public memorials online as read-only pages, so that their plaques still work.</p>

<h2>Our responsibility</h2>
<p>We will provide Rosemary with reasonable care and skill. We are not responsible for what other people write, or for losses that we could not reasonably foresee or prevent. Nothing here limits your rights as a consumer where you live, or any responsibility that the law does not let us limit.</p>

<h2>Ending and changing this agreement</h2>
<p>You can delete your account at any time. If these terms change in a way that matters, we will email you first.</p>
{% endblock %}
