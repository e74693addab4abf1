{% load i18n %}
{# liveRegions.js merges the rows by `id`, and ignores clicks after a `data-guarded` cell changes. #}
<table class="rows" aria-label="{{ label }}">
  <tbody id="{{ list_id }}" data-live-list>
    {% for row in rows %}
      {% with submission=row.submission url=row.submission.get_absolute_url %}
        <tr id="row-{{ submission.pk }}" data-state="{% if submission.is_alarming %}alarming{% elif submission.is_closed %}closed{% endif %}">
          {% if is_selectable %}
            <td class="rows__selection">
              {% if not submission.is_closed %}
                <input type="checkbox" name="selected" value="{{ submission.pk }}:{{ submission.status }}:{{ submission.get_revision }}" data-number="{{ submission.number }}" aria-label="{{ submission }}">
              {% endif %}
            </td>
          {% endif %}
          <th scope="row" class="rows__number"><a href="{{ url }}">#{{ submission.number }}</a></th>
          <td class="rows__status"><span class="badge badge--{{ row.badge.variant }}">{{ row.badge.label }}</span></td>
          <td class="rows__summary">
            <a class="rows__title" href="{{ url }}">{{ submission.title }} · {{ row.location }}</a>
            <div class="rows__details">
              {% for tag in row.tags %}<span class="badge badge--{{ tag.variant }}">{{ tag.label }}</span> {% endfor %}
              {{ row.details|join:" · " }}
            </div>
          </td>
          <td class="rows__photos">{% if row.photo_urls %}{% include "desk/photos.html" %}{% endif %}</td>
          <td class="rows__buttons" data-guarded>{% include "desk/buttons.html" %}</td>
        </tr>
      {% endwith %}
    {% endfor %}
  </tbody>
</table>
<p class="empty-state" data-shown-if="current"><strong>{{ empty_title }}</strong> {{ empty_text }}</p>
{% include "desk/outdated.html" %}
