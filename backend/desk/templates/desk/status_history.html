{% spaceless %}
  <ol class="history">
    <li><time>{{ submission.received_at|date:"j M Y, H:i:s" }}</time><span>Sent by the driver</span></li>
    {% for change in changes %}
      <li><time>{{ change.changed_at|date:"j M Y, H:i:s" }}</time><span>{{ change }} by {{ change.changed_by|default:"the driver" }}</span></li>
    {% endfor %}
    {% if submission.erased_at %}
      <li><time>{{ submission.erased_at|date:"j M Y, H:i:s" }}</time><span>Personal data erased</span></li>
    {% endif %}
  </ol>
{% endspaceless %}
