from config.settings.environment import BASE_DIR, env

# No URL serves MEDIA_ROOT: views stream its files after their permission checks.
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
# Below this much free space in MEDIA_ROOT, no report photo is stored.
MIN_FREE_DISK_MB = env.int("MIN_FREE_DISK_MB", default=500)

STORAGES = {
    "default": {
        "BACKEND": env.str(
            "STORAGE_BACKEND", default="django.core.files.storage.FileSystemStorage"
        ),
        "OPTIONS": env.json("STORAGE_OPTIONS", default={}),
    },
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}

# /static is an API endpoint, so the desk's assets have another prefix.
STATIC_URL = "/desk-assets/"
# The desk has few assets and few users, so they are served in place, without collectstatic.
WHITENOISE_USE_FINDERS = True
