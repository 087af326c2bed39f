<?xml version="1.0" encoding="UTF-8"?>
<!-- Runs ktlint and detekt over all Kotlin in the repository. Neither needs it to compile. -->
<project xmlns="http://maven.apache.org/POM/4.0.0">
  <modelVersion>4.0.0</modelVersion>
  <groupId>app.towline</groupId>
  <artifactId>kotlin-lint</artifactId>
  <version>0</version>
  <packaging>pom</packaging>

  <dependencies>
    <dependency>
      <groupId>com.pinterest.ktlint</groupId>
      <artifactId>ktlint-cli</artifactId>
      <version>1.8.0</version>
      <classifier>all</classifier>
      <exclusions>
        <exclusion>
          <groupId>*</groupId>
          <artifactId>*</artifactId>
        </exclusion>
      </exclusions>
    </dependency>
    <dependency>
      <groupId>io.gitlab.arturbosch.detekt</groupId>
      <artifactId>detekt-cli</artifactId>
      <version>1.23.8</version>
      <classifier>all</classifier>
      <exclusions>
        <exclusion>
          <groupId>*</groupId>
          <artifactId>*</artifactId>
        </exclusion>
      </exclusions>
    </dependency>
  </dependencies>

  <build>
    <plugins>
      <!-- Turns each dependency's path into a property. -->
      <plugin>
        <artifactId>maven-dependency-plugin</artifactId>
        <version>3.8.1</version>
      </plugin>
      <plugin>
        <groupId>org.codehaus.mojo</groupId>
        <artifactId>exec-maven-plugin</artifactId>
        <version>3.6.4</version>
        <configuration>
          <executable>java</executable>
          <workingDirectory>${project.basedir}/../..</workingDirectory>
        </configuration>
        <executions>
          <execution>
            <id>ktlint</id>
            <configuration>
              <commandlineArgs>-jar "${com.pinterest.ktlint:ktlint-cli:jar:all}" engine/src dev/host/src android</commandlineArgs>
            </configuration>
          </execution>
          <execution>
            <id>format</id>
            <configuration>
              <commandlineArgs>-jar "${com.pinterest.ktlint:ktlint-cli:jar:all}" --format engine/src dev/host/src android</commandlineArgs>
            </configuration>
          </execution>
          <execution>
            <id>detekt</id>
            <configuration>
              <commandlineArgs>-jar "${io.gitlab.arturbosch.detekt:detekt-cli:jar:all}" --build-upon-default-config --config scripts/kotlin-lint/detekt.yml --input engine/src,dev/host/src,android</commandlineArgs>
            </configuration>
          </execution>
        </executions>
      </plugin>
    </plugins>
  </build>
</project>
