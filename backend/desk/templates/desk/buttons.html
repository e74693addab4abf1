{% spaceless %}
  <div class="buttons">
    {% for button in row.buttons %}
      <span>
        {% if button %}
          <button
            class="action{% if button.is_primary %} action--primary{% endif %}"
            formaction="{{ button.url }}"
            {% if not button.is_navigation %}data-action{% endif %}
            {% if button.confirmation %}data-confirmation="{{ button.confirmation }}"{% endif %}
            {% if button.offers_clearing %}data-offers-clearing{% endif %}
          >{{ button.label }}</button>
        {% endif %}
      </span>
    {% endfor %}
  </div>
{% endspaceless %}
