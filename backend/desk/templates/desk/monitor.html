{% load static %}
<section id="monitor" aria-label="Rescue monitor" data-alarm-url="{% url 'admin:rescue_alarm' %}">
  <p id="monitor-failure" role="alert" hidden>
    <strong>Cannot refresh.</strong>
    New rescue requests will not appear. Check the connection, or reload the page to sign in again.
  </p>
  <div id="monitor-bar">
    <p id="monitor-alarm" role="alert" hidden>
      <a href="{% url 'admin:rescue_rescue_changelist' %}"></a>
    </p>
    <p id="monitor-time">Checking for rescue requests…</p>
    <noscript>The alarm and automatic refresh need JavaScript.</noscript>
    <button id="monitor-sound" type="button" hidden>Alarm sound is off. Turn it on</button>
  </div>
</section>
<script type="module" src="{% static 'desk/monitor.js' %}"></script>
