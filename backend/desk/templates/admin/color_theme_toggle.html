{# The desk has one theme, so there is no toggle. #}
