from config.settings.environment import env

# A PEM file of certificate authorities that downloads trust besides the public ones.
DOWNLOAD_CA_FILE = env.str("DOWNLOAD_CA_FILE", default="")
