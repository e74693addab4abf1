{% load i18n %}
{# In a new tab, so that this page and its alarm stay open. #}
<div class="photos">
  {% for url in row.photo_urls %}
    <a href="{{ url }}" target="_blank"><img src="{{ url }}" loading="lazy" alt="{% blocktranslate with number=forloop.counter %}Photo {{ number }}{% endblocktranslate %}"></a>
  {% endfor %}
</div>
