// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Config holds every setting of `wanza serve`.
type Config struct {
	DatabaseURL     string `env:"DATABASE_URL,notEmpty"`
	RedisURL        string `env:"REDIS_URL,notEmpty"`
	HTTPAddr        string `env:"HTTP_ADDR,notEmpty"`
	MetricsAddr     string `env:"METRICS_ADDR"` // Empty disables the metrics listener.
	JWTSecret       string `env:"JWT_SECRET,notEmpty"`
	UploadDirectory string `env:"UPLOAD_DIRECTORY,notEmpty"`
	SMTP            SMTP   `envPrefix:"SMTP_"`
}

// SMTP holds the mail server's settings. An empty Username disables authentication.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT,notEmpty"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
	TLS      string `env:"TLS" envDefault:"mandatory"`
}

// Parse validates the settings in environment. Its error names each missing variable.
func Parse(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(settings.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET must have at least %d bytes, got %d", minJWTSecretBytes, len(settings.JWTSecret))
	}
	if settings.SMTP.TLS != "mandatory" && settings.SMTP.TLS != "none" {
		return Config{}, fmt.Errorf("SMTP_TLS must be mandatory or none, got %q", settings.SMTP.TLS)
	}
	return settings, nil
}
